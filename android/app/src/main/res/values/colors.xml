<resources>
    <color name="canvas">#F3F6F5</color>
    <color name="accent_text">#006F56</color>
    <color name="brand_teal">#2EE6B8</color>
    <color name="brand_blue">#4FC3FF</color>
    <color name="brand_violet">#B7A0FF</color>
    <color name="on_brand">#06231C</color>
</resources>
