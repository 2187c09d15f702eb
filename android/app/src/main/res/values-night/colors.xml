<resources>
    <color name="window_background">#0B141D</color>
    <color name="accent">#FF8564</color>
</resources>
