<resources>
    <color name="page">#0B110D</color>
    <color name="action">#34D399</color>
</resources>
