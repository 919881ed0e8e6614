<resources>
    <color name="background">#13100D</color>
    <color name="surface_inset">#0C0A08</color>
    <color name="primary">#FFA733</color>
    <color name="verse">#7C9CFF</color>
    <color name="chorus">#FF7683</color>
</resources>
