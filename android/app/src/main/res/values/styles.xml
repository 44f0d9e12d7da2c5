<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="colorAccent">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:statusBarColor">@color/header_top</item>
        <!-- Visible between the launch screen and React's first frame. -->
        <item name="android:windowBackground">@color/header_top</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

    <style name="LaunchTheme" parent="AppTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

    <style name="AnswerTheme" parent="android:Theme.Material.Dialog.NoActionBar.MinWidth">
        <item name="android:windowBackground">@drawable/panel_background</item>
    </style>

    <style name="AnswerButton" parent="android:Widget.Material.Button.Borderless">
        <item name="android:layout_width">wrap_content</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:layout_weight">1</item>
        <item name="android:textAllCaps">false</item>
        <item name="android:textColor">@color/on_header</item>
    </style>

    <style name="WidgetPanel" parent="">
        <item name="android:background">@drawable/panel_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">14dp</item>
    </style>

    <!-- A launcher cannot load an app's fonts, so the widget uses the system's. -->
    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:ellipsize">end</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/on_header</item>
        <item name="android:textSize">11sp</item>
    </style>

    <style name="WidgetText.Title">
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:text">@string/debt_title</item>
        <item name="android:textSize">13sp</item>
    </style>
</resources>
