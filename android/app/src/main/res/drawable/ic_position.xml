<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="18dp"
    android:height="18dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:pathData="M5,12a7,7 0 1 0 14,0a7,7 0 1 0 -14,0M11,12a1,1 0 1 0 2,0a1,1 0 1 0 -2,0M12,2v3M12,19v3M2,12h3M19,12h3"
        android:strokeColor="@color/accent_text"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="2" />
</vector>
