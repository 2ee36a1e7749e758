<?xml version="1.0" encoding="utf-8"?>
<!-- RemoteViews cannot inflate a plain View. -->
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="1dp"
    android:layout_height="match_parent"
    android:layout_marginStart="12dp"
    android:layout_marginEnd="12dp"
    android:background="@color/widget_divider" />
