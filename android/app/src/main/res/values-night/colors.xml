<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/palettes.ts. -->
<resources>
    <color name="header_top">#10294A</color>
    <color name="header_bottom">#1A4678</color>
    <color name="primary">#7CB8F2</color>
</resources>
