<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Nurse Scheduling</string>
    <string name="title_activity_main">Nurse Scheduling</string>
</resources>
