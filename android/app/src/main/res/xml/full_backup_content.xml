<!-- Android 11 and older. Keep in step with data_extraction_rules.xml. -->
<full-backup-content>
    <include domain="database" path="." />
    <include domain="file" path="storage" />
</full-backup-content>
