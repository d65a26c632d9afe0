<?xml version="1.0" encoding="utf-8"?>
<!-- The paths of data_extraction_rules.xml, for Android 11 and earlier. -->
<full-backup-content>
  <include domain="file" path="SQLite" />
  <include domain="file" path="attachments" requireFlags="deviceToDeviceTransfer" />
  <include domain="database" path="RKStorage" />
</full-backup-content>
