<?xml version="1.0" encoding="utf-8"?>
<resources>
  <string name="shortcut_add">Add task</string>
</resources>
