<?xml version="1.0" encoding="utf-8"?>
<shape xmlns:android="http://schemas.android.com/apk/res/android">
    <corners android:radius="20dp" />
    <gradient
        android:angle="315"
        android:endColor="@color/widget_gradient_end"
        android:startColor="@color/widget_gradient_start" />
</shape>
