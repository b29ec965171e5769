<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="84dp"
    android:height="4dp"
    android:viewportWidth="84"
    android:viewportHeight="4">
    <path
        android:pathData="M2,2h0.1M8,2h0.1M14,2h0.1M23,2h8M38,2h8M53,2h8M69.9,2h0.1M75.9,2h0.1M81.9,2h0.1"
        android:strokeColor="@color/on_danger"
        android:strokeLineCap="round"
        android:strokeWidth="3.5" />
</vector>
