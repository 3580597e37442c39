<!-- page and action match src/constants/tokens.ts. -->
<resources>
    <color name="page">#F6F9F7</color>
    <color name="action">#047857</color>
    <color name="ic_launcher_background">#047857</color>
</resources>
