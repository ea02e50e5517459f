<?xml version='1.0' encoding='utf-8'?>
<resources>
    <string name="app_name">Lịch điều dưỡng</string>
    <string name="title_activity_main">Lịch điều dưỡng</string>
    <string name="package_name" translatable="false">vn.nursescheduling.app</string>
    <string name="custom_url_scheme" translatable="false">vn.nursescheduling.app</string>
</resources>
