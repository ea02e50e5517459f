<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#6FD3C8</color>
    <color name="ground">#121817</color>
</resources>
