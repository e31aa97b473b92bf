<resources>
  <string name="app_name">SiteMethod</string>
</resources>
