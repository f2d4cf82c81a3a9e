<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="launch">#0F172A</color>
    <color name="page">#0F172A</color>
    <color name="control">#A5B4FC</color>
</resources>
