<?xml version="1.0" encoding="utf-8"?>
<!-- Android 8 and earlier cannot encrypt a backup end to end. The included file never exists, and an include excludes everything else. -->
<full-backup-content>
  <include domain="file" path="nonexistent" />
</full-backup-content>
