<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Dettoscope</string>
    <!-- The language of this file. It selects the voice and the date format. -->
    <string name="language_tag">en</string>

    <string name="debt_title">France’s public debt</string>
    <string name="open_app_prompt">Open Dettoscope once to get the estimate.</string>

    <string name="widget_description">The current estimate, rounded to the million.</string>
    <string name="widget_amount_placeholder">€•,•••,•••\u00A0m</string>
    <string name="widget_basis">Estimate · based on %1$s</string>
    <string name="widget_time">As of %1$s</string>

    <string name="answer_estimate">France’s public debt: %1$s.</string>
    <string name="answer_close">Close</string>
    <string name="answer_open">Open the app</string>

    <string name="shortcut_short_label">Debt of France</string>
    <string name="shortcut_long_label">Hear the debt of France</string>
    <!-- App Actions do not support French. -->
    <string-array name="debt_feature_synonyms" translatable="false">
        <item>debt of France</item>
        <item>French debt</item>
        <item>public debt</item>
    </string-array>
</resources>
