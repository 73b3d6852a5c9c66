<?xml version="1.0" encoding="utf-8"?>
<!-- A cloud backup above 25 MB is dropped whole, so photos move only in a device transfer. -->
<!-- Shared preferences, which hold the session token, are in neither. -->
<data-extraction-rules>
  <cloud-backup>
    <include domain="database" path="." />
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
