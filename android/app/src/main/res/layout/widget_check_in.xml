<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:drawableLeft="@drawable/ic_check_in"
        android:text="@string/check_in_title" />

    <Chronometer
        android:id="@+id/widget_countdown"
        style="@style/WidgetValue" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetDetail" />
</LinearLayout>
