<!-- The dark tokens of src/theme/colors.ts. `npm run check:native` compares them. -->
<resources>
    <color name="accent_text">#FFA769</color>
    <color name="background_top">#1B1815</color>
    <color name="background_bottom">#28221C</color>
    <color name="border">#4C4135</color>
    <color name="danger">#C22D25</color>
    <color name="danger_text">#FF9186</color>
    <color name="on_danger">#FFFFFF</color>
    <color name="surface">#302922</color>
    <color name="text">#F3ECE0</color>
    <color name="text_muted">#BCAF9C</color>
    <color name="warning_surface">#433516</color>
</resources>
