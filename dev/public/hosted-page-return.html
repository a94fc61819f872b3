<!doctype html>
<title>Returning to Pinpost</title>
<script>
  window.close();
</script>
