<resources>
    <color name="window_background">#F6F6F6</color>
    <color name="accent">#C43511</color>
    <color name="icon_background">#F2522E</color>
</resources>
