<!-- The light tokens of src/theme/colors.ts. `npm run check:native` compares them. -->
<resources>
    <color name="accent_text">#9A4208</color>
    <color name="background_top">#F6F0E4</color>
    <color name="background_bottom">#EBDDC4</color>
    <color name="border">#DCCBAE</color>
    <color name="danger">#C22D25</color>
    <color name="danger_text">#B9281F</color>
    <color name="on_danger">#FFFFFF</color>
    <color name="surface">#FFFBF3</color>
    <color name="text">#211C16</color>
    <color name="text_muted">#63574A</color>
    <color name="warning_surface">#FCE9B8</color>
</resources>
