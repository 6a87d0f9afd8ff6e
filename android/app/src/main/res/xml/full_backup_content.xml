<!-- Android 11 and older. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="storage" />
    <exclude domain="file" path="storage/backups" />
</full-backup-content>
