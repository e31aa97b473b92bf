<resources>
  <color name="accent">#FF8A8A</color>
  <color name="window_background">#0B0F19</color>
</resources>
