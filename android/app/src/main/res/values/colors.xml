<?xml version="1.0" encoding="utf-8"?>
<!-- From src/theme/palettes.ts. -->
<resources>
    <color name="header_top">#1E5A9C</color>
    <color name="header_bottom">#2B74BD</color>
    <color name="on_header">#FFFFFF</color>
    <color name="primary">#2468AE</color>
</resources>
