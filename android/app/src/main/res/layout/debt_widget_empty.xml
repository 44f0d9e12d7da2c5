<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetPanel"
    android:layout_width="match_parent"
    android:layout_height="match_parent">

    <TextView style="@style/WidgetText.Title" />

    <TextView
        style="@style/WidgetText"
        android:layout_height="match_parent"
        android:gravity="center_vertical"
        android:maxLines="4"
        android:text="@string/open_app_prompt"
        android:textSize="14sp" />
</LinearLayout>
