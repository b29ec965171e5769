<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M4,14a8,8 0 1 0 16,0a8,8 0 1 0 -16,0M12,10v4l2.5,2M9,2h6"
        android:strokeColor="@color/accent_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
