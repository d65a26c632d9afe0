<?xml version="1.0" encoding="utf-8"?>
<!--
  Android 12 and later. Only the listed paths are copied. Shared preferences are never listed,
  because they hold the session token. Attachments stay out of the cloud backup, because Android
  stops backing up an app altogether once it exceeds 25 MB. RKStorage holds the settings.
-->
<data-extraction-rules>
  <cloud-backup disableIfNoEncryptionCapabilities="true">
    <include domain="file" path="SQLite" />
    <include domain="database" path="RKStorage" />
  </cloud-backup>
  <device-transfer>
    <include domain="file" path="SQLite" />
    <include domain="file" path="attachments" />
    <include domain="database" path="RKStorage" />
  </device-transfer>
</data-extraction-rules>
