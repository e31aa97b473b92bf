<!doctype html>
<!-- A page of the preview's origin that does not start the app, for the stand-ins' own tests. -->
<title>SiteMethod</title>
<link rel="icon" href="data:," />
