<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#4F46E5</color>
    <color name="launch">#4F46E5</color>
    <color name="page">#F8FAFC</color>
    <color name="control">#4F46E5</color>
</resources>
