<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="@dimen/panel_corner_radius" />
    <gradient
        android:angle="270"
        android:endColor="@color/header_bottom"
        android:startColor="@color/header_top" />
</shape>
