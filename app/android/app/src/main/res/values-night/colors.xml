<resources>
    <color name="page">#0B1018</color>
    <color name="primary">#9CC4F5</color>
</resources>
