<resources>
    <color name="navy">#12355B</color>
    <color name="page">#F0F2F6</color>
    <color name="primary">#12355B</color>
</resources>
