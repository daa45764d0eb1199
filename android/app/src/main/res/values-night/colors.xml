<!-- The values of darkPalette in theme/palettes.ts. -->
<resources>
    <color name="background">#000000</color>
    <color name="accent">#5f9ea0</color>
</resources>
