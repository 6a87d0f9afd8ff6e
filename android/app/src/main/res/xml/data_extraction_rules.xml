<!--
  Android 12 and newer. Records, settings and photos move to a new phone. Shared
  preferences do not: they hold the account token, whose Keystore key stays behind.
-->
<data-extraction-rules>
    <cloud-backup>
        <include domain="database" path="." />
        <include domain="file" path="storage" />
        <!-- The app's automatic backups would use up the 25 MB quota. -->
        <exclude domain="file" path="storage/backups" />
    </cloud-backup>
    <device-transfer>
        <include domain="database" path="." />
        <include domain="file" path="storage" />
    </device-transfer>
</data-extraction-rules>
