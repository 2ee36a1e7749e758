<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="90dp"
    android:height="170dp"
    android:viewportWidth="90"
    android:viewportHeight="170">
    <path
        android:pathData="M58,0 V170 M2,50 a56,56 0 1,0 112,0 a56,56 0 1,0 -112,0 M55,50 a3,3 0 1,0 6,0 a3,3 0 1,0 -6,0"
        android:strokeWidth="1.5"
        android:strokeColor="@color/widget_pitch_line" />
</vector>
