<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:drawableLeft="@drawable/ic_position"
        android:text="@string/position_title" />

    <TextView
        android:id="@+id/widget_value"
        style="@style/WidgetValue"
        android:autoSizeMaxTextSize="24sp"
        android:fontFamily="monospace"
        android:maxLines="2"
        android:text="@string/preview_coordinate" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetDetail"
        android:text="@string/preview_fix" />
</LinearLayout>
