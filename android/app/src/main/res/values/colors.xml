<!-- The values of lightPalette in theme/palettes.ts. -->
<resources>
    <color name="background">#ffffff</color>
    <color name="accent">#2c6e70</color>
</resources>
