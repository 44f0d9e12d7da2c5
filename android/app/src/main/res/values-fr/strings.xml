<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="language_tag">fr</string>

    <string name="debt_title">Dette publique de la France</string>
    <string name="open_app_prompt">Ouvrez Dettoscope une fois pour obtenir l’estimation.</string>

    <string name="widget_description">L’estimation du moment, arrondie au million.</string>
    <string name="widget_amount_placeholder">•\u00A0•••\u00A0•••\u00A0M€</string>
    <string name="widget_basis">Estimation · base %1$s</string>
    <string name="widget_time">Calculée le %1$s</string>

    <string name="answer_estimate">Dette publique de la France\u00A0: %1$s.</string>
    <string name="answer_close">Fermer</string>
    <string name="answer_open">Ouvrir l’app</string>

    <string name="shortcut_short_label">Dette de la France</string>
    <string name="shortcut_long_label">Écouter la dette de la France</string>
</resources>
