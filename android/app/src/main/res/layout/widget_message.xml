<?xml version="1.0" encoding="utf-8"?>
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="0dp"
    android:layout_height="match_parent"
    android:layout_weight="1"
    android:orientation="vertical">

    <TextView
        style="@style/WidgetText.Heading"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:text="@string/widget_next_game" />

    <TextView
        android:id="@+id/widget_message_title"
        style="@style/WidgetText.Figure"
        android:layout_width="match_parent"
        android:layout_height="0dp"
        android:layout_marginTop="2dp"
        android:layout_weight="1" />

    <TextView
        android:id="@+id/widget_message_detail"
        style="@style/WidgetText.Detail"
        android:layout_width="match_parent"
        android:layout_height="wrap_content"
        android:maxLines="2" />
</LinearLayout>
