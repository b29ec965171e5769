<!-- The text size is in dp, because the widget is one row high at every font scale. -->
<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    style="@style/WidgetCard"
    android:background="@drawable/widget_background_danger"
    android:contentDescription="@string/sos_action"
    android:gravity="center"
    android:padding="0dp">

    <TextView
        style="@style/WidgetText"
        android:fontFamily="serif"
        android:gravity="center"
        android:includeFontPadding="false"
        android:letterSpacing="0.08"
        android:text="@string/sos_title"
        android:textColor="@color/on_danger"
        android:textSize="30dp"
        android:textStyle="bold" />

    <ImageView
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_marginTop="2dp"
        android:importantForAccessibility="no"
        android:src="@drawable/sos_morse" />
</LinearLayout>
