<!-- A launcher cannot load the app's fonts, so widgets use the closest system families. -->
<resources>
    <style name="WidgetCard" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">match_parent</item>
        <item name="android:background">@drawable/widget_background</item>
        <item name="android:orientation">vertical</item>
        <item name="android:padding">14dp</item>
    </style>

    <style name="WidgetText" parent="">
        <item name="android:layout_width">match_parent</item>
        <item name="android:layout_height">wrap_content</item>
        <item name="android:gravity">center_vertical</item>
        <item name="android:textColor">@color/text</item>
    </style>

    <style name="WidgetTitle" parent="WidgetText">
        <item name="android:drawablePadding">6dp</item>
        <item name="android:ellipsize">end</item>
        <item name="android:fontFamily">sans-serif-medium</item>
        <item name="android:maxLines">1</item>
        <item name="android:textColor">@color/accent_text</item>
        <item name="android:textSize">13sp</item>
    </style>

    <style name="WidgetValue" parent="WidgetText">
        <item name="android:layout_height">0dp</item>
        <item name="android:layout_weight">1</item>
        <item name="android:autoSizeMaxTextSize">34sp</item>
        <item name="android:autoSizeMinTextSize">12sp</item>
        <item name="android:autoSizeTextType">uniform</item>
        <item name="android:fontFamily">serif</item>
        <item name="android:maxLines">1</item>
        <item name="android:textStyle">bold</item>
    </style>

    <style name="WidgetDetail" parent="WidgetText">
        <item name="android:maxLines">2</item>
        <item name="android:textColor">@color/text_muted</item>
        <item name="android:textSize">13sp</item>
    </style>
</resources>
