<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="teal">#0B6B66</color>
    <color name="accent">#0B6B66</color>
    <color name="ground">#FAF7F2</color>
</resources>
