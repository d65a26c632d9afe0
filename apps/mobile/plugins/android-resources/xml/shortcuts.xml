<?xml version="1.0" encoding="utf-8"?>
<!-- A deep link also works when a background task started the process before the activity. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <shortcut
    android:shortcutId="add"
    android:icon="@drawable/shortcut_add"
    android:shortcutShortLabel="@string/shortcut_add">
    <intent
      android:action="android.intent.action.VIEW"
      android:data="fernday://add"
      android:targetPackage="app.fernday"
      android:targetClass="app.fernday.MainActivity" />
  </shortcut>
</shortcuts>
