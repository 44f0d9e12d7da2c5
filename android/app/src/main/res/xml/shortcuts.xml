<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="fr.dettoscope.app.voice.DebtAnswerActivity"
            android:targetPackage="fr.dettoscope.app">
            <parameter
                android:name="feature"
                android:key="feature" />
        </intent>
    </capability>

    <shortcut
        android:icon="@mipmap/ic_launcher"
        android:shortcutId="debt"
        android:shortcutLongLabel="@string/shortcut_long_label"
        android:shortcutShortLabel="@string/shortcut_short_label">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="fr.dettoscope.app.voice.DebtAnswerActivity"
            android:targetPackage="fr.dettoscope.app" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/debt_feature_synonyms" />
        </capability-binding>
    </shortcut>
</shortcuts>
