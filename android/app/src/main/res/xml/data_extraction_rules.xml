<?xml version="1.0" encoding="utf-8"?>
<!--
  From Android 12, allowBackup does not stop a move to a new phone. The saved sign-in
  would arrive there without the key that opens it.
-->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
