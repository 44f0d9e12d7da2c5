<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/mark.svg by scripts/native/renderIcons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="0"
        android:translateY="0">
        <path
            android:pathData="M21.23 9A9.7 9.7 0 1 1 13.01 2.35"
            android:strokeWidth="2.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
        <path
            android:pathData="M15.6 15.56A4.3 4.3 0 1 1 15.6 8.44"
            android:strokeWidth="1.7"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
        <path
            android:pathData="M7.5 10.85H13M7.5 13.15H12.4"
            android:strokeWidth="1.3"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round" />
    </group>
</vector>
