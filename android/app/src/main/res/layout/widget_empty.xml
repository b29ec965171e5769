<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle" />

    <TextView
        android:id="@+id/widget_value"
        style="@style/WidgetValue"
        android:autoSizeMaxTextSize="20sp"
        android:text="@string/app_name" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetDetail"
        android:text="@string/widget_initial_hint" />
</LinearLayout>
