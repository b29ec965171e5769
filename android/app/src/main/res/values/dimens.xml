<resources>
    <dimen name="widget_radius">14dp</dimen>
</resources>
