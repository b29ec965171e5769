<!-- In the picker, the Chronometer of widget_check_in would read 00:00. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:drawableLeft="@drawable/ic_check_in"
        android:text="@string/check_in_title" />

    <TextView
        android:id="@+id/widget_value"
        style="@style/WidgetValue"
        android:text="@string/preview_countdown" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetDetail"
        android:text="@string/preview_back_by" />
</LinearLayout>
