<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:background="@drawable/widget_background_danger">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:drawableLeft="@drawable/ic_check_in"
        android:text="@string/check_in_title"
        android:drawableTint="@color/on_danger"
        android:textColor="@color/on_danger" />

    <TextView
        android:id="@+id/widget_value"
        style="@style/WidgetValue"
        android:text="@string/check_in_overdue"
        android:textColor="@color/on_danger" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetDetail"
        android:textColor="@color/on_danger" />
</LinearLayout>
