<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/border">
    <item>
        <shape>
            <corners android:radius="@dimen/widget_radius" />
            <solid android:color="@color/danger" />
        </shape>
    </item>
</ripple>
