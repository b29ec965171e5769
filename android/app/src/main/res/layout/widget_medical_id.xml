<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard">

    <TextView
        android:id="@+id/widget_title"
        style="@style/WidgetTitle"
        android:drawableLeft="@drawable/ic_medical_id"
        android:text="@string/medical_id_title"
        android:drawableTint="@color/danger_text"
        android:textColor="@color/danger_text" />

    <TextView
        android:id="@+id/widget_value"
        style="@style/WidgetText"
        android:layout_height="0dp"
        android:layout_marginVertical="4dp"
        android:layout_weight="1"
        android:autoSizeMaxTextSize="16sp"
        android:autoSizeMinTextSize="11sp"
        android:autoSizeTextType="uniform"
        android:text="@string/preview_medical_id" />

    <TextView
        android:id="@+id/widget_detail"
        style="@style/WidgetDetail"
        android:text="@string/medical_id_hint" />
</LinearLayout>
