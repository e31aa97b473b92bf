<resources>
  <color name="brand">#80011A</color>
  <color name="accent">#B20000</color>
  <color name="window_background">#F5F7FA</color>
</resources>
