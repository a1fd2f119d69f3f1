<resources>
    <color name="canvas">#101417</color>
    <color name="accent_text">#2EE6B8</color>
</resources>
