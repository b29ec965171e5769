<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/border">
    <item>
        <shape>
            <corners android:radius="@dimen/widget_radius" />
            <gradient android:angle="270" android:endColor="@color/background_bottom" android:startColor="@color/surface" />
        </shape>
    </item>
</ripple>
