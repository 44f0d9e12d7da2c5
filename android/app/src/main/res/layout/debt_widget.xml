<?xml version="1.0" encoding="utf-8"?>
<!-- The texts set here appear in the widget picker; DebtWidgetProvider replaces them. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetPanel"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <TextView
        android:id="@+id/title"
        style="@style/WidgetText.Title" />

    <TextView
        android:id="@+id/amount"
        style="@style/WidgetText"
        android:layout_height="0dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="40sp"
        android:autoSizeMinTextSize="10sp"
        android:autoSizeTextType="uniform"
        android:ellipsize="none"
        android:fontFeatureSettings="tnum"
        android:gravity="center_vertical"
        android:text="@string/widget_amount_placeholder"
        android:textSize="22sp"
        android:textStyle="bold" />

    <TextView
        android:id="@+id/basis"
        style="@style/WidgetText"
        android:text="@string/app_name" />

    <TextView
        android:id="@+id/time"
        style="@style/WidgetText" />
</LinearLayout>
